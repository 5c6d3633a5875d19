import { create } from "zustand";

/** The server's optional backends, as it last reported them. */
export const useCapabilitiesStore = create(() => ({
    hasGoogleClient: false,
    hasMicrosoftClient: false,
    hasTrackingBackend: false,
    hasLabelBackend: false,
    hasReceiptBackend: false,
    termsUrl: "",
    privacyUrl: "",
}));
