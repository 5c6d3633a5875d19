import { create } from "zustand";

/** This phone's settings. They outlast a sign-out. */
export const usePreferencesStore = create(set => ({
    isMasked: false,
    // "system", "light" or "dark".
    appearance: "system",
    hasRequestedNotifications: false,
    // The place that labels ship from.
    senderPlaceId: null,

    toggleMasking: () => set(state => ({ isMasked: !state.isMasked })),
    setAppearance: appearance => set({ appearance }),
    setSenderPlaceId: senderPlaceId => set({ senderPlaceId }),
}));
