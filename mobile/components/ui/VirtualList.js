import { FlashList } from '@shopify/flash-list';

const KEEP_SCROLL_OFFSET = { disabled: true };

export const VirtualList = (props) => <FlashList maintainVisibleContentPosition={KEEP_SCROLL_OFFSET} {...props} />;
