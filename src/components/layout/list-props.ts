import { LAYOUT } from '@/constants/layout';

/** FlashList props that keep the scroll offset when the rows change. */
export const LIST_PROPS = { maintainVisibleContentPosition: { disabled: true } };

/** `LIST_PROPS` for a list that fills a tab. */
export const TAB_LIST_PROPS = {
  ...LIST_PROPS,
  contentContainerStyle: { paddingHorizontal: LAYOUT.screenMargin, paddingBottom: 24 },
};

/** `LIST_PROPS` for a list below a search field. */
export const SEARCH_LIST_PROPS = {
  ...LIST_PROPS,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;
