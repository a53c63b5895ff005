import { create } from 'zustand';

/** The passing message at the foot of the screen: `{text, action: {label, onPress}}` or null. */
export const useNoticeStore = create(() => ({ notice: null }));

export const showNotice = (text, action) => useNoticeStore.setState({ notice: { text, action } });
export const dismissNotice = () => useNoticeStore.setState({ notice: null });
