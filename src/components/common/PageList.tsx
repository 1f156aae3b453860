import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

type PageListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'getItemType' | 'onEndReached'
> & {
  header?: ReactNode;
  emptyState?: ReactNode;
  renderRow: (item: Item, index: number) => ReactElement;
};

const COLUMN_CLASS_NAME = 'w-full max-w-content self-center px-4';

/** A virtualised list with the margins of `ScreenLayout`, for use with its `isFullBleed`. */
export function PageList<Item>({
  header,
  emptyState,
  renderRow,
  ...listProps
}: PageListProps<Item>): ReactElement {
  return (
    <FlashList
      {...listProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a row added at the top, or a changed filter, scrolls the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View className={`${COLUMN_CLASS_NAME} gap-3 pb-3 pt-4`}>{header}</View>}
      ListEmptyComponent={<View className={`${COLUMN_CLASS_NAME} pt-6`}>{emptyState}</View>}
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item, index }) => (
        <View className={COLUMN_CLASS_NAME}>{renderRow(item, index)}</View>
      )}
    />
  );
}
