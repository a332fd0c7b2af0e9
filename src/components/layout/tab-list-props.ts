import { LAYOUT } from '@/constants/layout';

/** FlashList props for a list that fills a tab and keeps its scroll offset when its rows change. */
export const TAB_LIST_PROPS = {
  maintainVisibleContentPosition: { disabled: true },
  contentContainerStyle: { paddingHorizontal: LAYOUT.screenMargin, paddingBottom: 24 },
};
