import { FlatList } from 'react-native';

/**
 * Not FlashList, for two reasons. Its recycled rows are out of order in the page, which is the order that a keyboard
 * follows. And on a covered screen, where rows have no height, it draws every one of them.
 */
export const VirtualList = ({ getItemType, ...props }) => <FlatList initialNumToRender={8} windowSize={3} {...props} />;
