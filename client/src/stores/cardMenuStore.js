import { create } from 'zustand';

/** The card whose hide options are open, or null. */
export const useCardMenuStore = create(() => ({ card: null }));

export const openCardMenu = (card) => useCardMenuStore.setState({ card });
export const closeCardMenu = () => useCardMenuStore.setState({ card: null });
