import { create } from "zustand";

const STORAGE_KEY = "previewControls";

/** The conditions that the stand-ins simulate. They survive a reload. */
export const useControls = create(() => ({
    isOffline: false,
    isCameraDenied: false,
    isNotificationDenied: false,
    isDatabaseStalled: false,
    isDatabaseFailing: false,
    purchaseStatus: "granted",
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
}));

useControls.subscribe(controls =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(controls)),
);
