import { useState } from "react";

/** The state of one sheet. Spread `props` onto it, and call `open` to show it. */
export function useSheet() {
    const [isOpen, setIsOpen] = useState(false);
    return {
        open: () => setIsOpen(true),
        props: { isOpen, onClose: () => setIsOpen(false) },
    };
}
