import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { allowSecondTap } from '../../utils/doubleTap.js';
import { MARGIN, MAX_ZOOM, WHOLE_PLAN, withinPlan, zoomedBy, zoomStepOf } from '../../utils/planView.js';

/** How far, in points, a finger may slip and still be tapping. */
const SLIP = 8;
const WHEEL_PER_DOUBLING = 300;
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const ARROW_POINTS = 24;

/**
 * Pans and zooms a `sheet` in a `frame`. `zoomable` goes on the zoomable view, and `deskControls` round it. Only
 * `step` is state, so a pan draws nothing anew, and a pinch does so a few times.
 */
export function usePlanZoom(sheet, frame) {
  const [animated] = useState(() => ({ zoom: new Animated.Value(1), pan: new Animated.ValueXY() }));
  const [step, setStep] = useState(1);
  const view = useRef(WHOLE_PLAN);
  const dragged = useRef(false);

  function show(wanted) {
    const { x, y, zoom } = withinPlan({ ...view.current, ...wanted }, sheet, frame);
    // By way of the centre, where no zoom is out of bounds. Elsewhere the zoomable view would start to spring back.
    animated.pan.setValue({ x: 0, y: 0 });
    animated.zoom.setValue(zoom);
    animated.pan.setValue({ x: (0.5 - x) * sheet.width, y: (0.5 - y) * sheet.height });
    view.current = { x, y, zoom };
    setStep(zoomStepOf(zoom));
  }

  const zoomBy = (factor, from) => show(zoomedBy(view.current, factor, sheet, from));

  return {
    step,
    show,
    zoomBy,
    centre: () => view.current,
    /** In a browser, a drag that began on a button ends in a click on it. */
    wasDragged: () => dragged.current,

    zoomable: {
      minZoom: 1,
      maxZoom: MAX_ZOOM,
      zoomStep: 1,
      contentWidth: sheet.width,
      contentHeight: sheet.height,
      panBoundaryPadding: MARGIN,
      zoomAnimatedValue: animated.zoom,
      panAnimatedValueXY: animated.pan,
      visualTouchFeedbackEnabled: false,
      animatePin: false,
      onPanResponderGrant: allowSecondTap,
      onStartShouldSetPanResponderCapture: () => (dragged.current = false),
      onMoveShouldSetPanResponderCapture: (_, { dx, dy, numberActiveTouches }) =>
        (dragged.current ||= numberActiveTouches > 1 || Math.hypot(dx, dy) > SLIP),
      onTransform({ zoomLevel: zoom, offsetX, offsetY }) {
        view.current = { x: 0.5 - offsetX / sheet.width, y: 0.5 - offsetY / sheet.height, zoom };
        if (zoomStepOf(zoom) !== step) setStep(zoomStepOf(zoom));
      },
    },

    deskControls: {
      onWheel({ deltaY, clientX, clientY, currentTarget }) {
        const { left, top, width, height } = currentTarget.getBoundingClientRect();
        zoomBy(2 ** (-deltaY / WHEEL_PER_DOUBLING), { x: clientX - left - width / 2, y: clientY - top - height / 2 });
      },
      onKeyDownCapture(event) {
        dragged.current = false;
        if (!ARROWS[event.key]) return;
        event.preventDefault();
        const { x, y, zoom } = view.current;
        const [right, down] = ARROWS[event.key].map((sign) => (sign * ARROW_POINTS) / zoom);
        show({ x: x + right / sheet.width, y: y + down / sheet.height });
      },
    },
  };
}
