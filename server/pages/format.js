// A page cannot know its reader's time zone without a script, so times are in UTC and the page says so.

const formatter = (parts) => {
  const { format } = new Intl.DateTimeFormat('en-GB', { ...parts, timeZone: 'UTC' });
  return (time) => format(time);
};

export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatDay = formatter({ day: 'numeric', month: 'short' });
export const formatMonth = formatter({ month: 'short', year: 'numeric' });
export const formatTime = formatter({ hour: '2-digit', minute: '2-digit' });
export const formatDateTime = (time) => `${formatDate(time)}, ${formatTime(time)}`;

export const countOf = (number, noun) => `${number.toLocaleString('en-GB')} ${noun}${number === 1 ? '' : 's'}`;
