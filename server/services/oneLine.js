/** Keeps a user's text from starting a line of its own in a mail, in a header or in the body. */
export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');
