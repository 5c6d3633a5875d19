import { useServices } from "../Config/services";
import { showError, showToast } from "./toasts";

/** Returns `copyText(label, text)`, which confirms with the toast "`label` copied". */
export function useCopyText() {
    const { clipboard } = useServices();
    return (label, text) =>
        clipboard
            .writeText(text)
            .then(() => showToast(`${label} copied`), showError);
}
