/** Runs `task` once the next frame has been drawn. */
export const afterPaint = (task) => requestAnimationFrame(() => setTimeout(task));
