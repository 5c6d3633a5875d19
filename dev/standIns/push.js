import { create } from "zustand";
import { useControls } from "../controls";

/** What the phone's notification center would hold. */
export const useNotificationCenter = create(() => ({
    shownMessages: [],
    scheduledMessages: [],
}));

let listener = null;

function listOtherMessages(id) {
    return useNotificationCenter
        .getState()
        .shownMessages.filter(message => message.id !== id);
}

export function tapNotification({ id, target }) {
    useNotificationCenter.setState({ shownMessages: listOtherMessages(id) });
    listener?.(target);
}

const isAllowed = async () => !useControls.getState().isNotificationDenied;

export const push = {
    register: isAllowed,
    isAllowed,
    openSettings: async () =>
        useControls.setState({ isNotificationDenied: false }),
    onMessage(onTap) {
        listener = onTap;
        return () => {
            listener = null;
        };
    },
    showMessage: async message =>
        useNotificationCenter.setState({
            shownMessages: [message, ...listOtherMessages(message.id)],
        }),
    scheduleMessages: async scheduledMessages =>
        useNotificationCenter.setState({ scheduledMessages }),
    cancelMessages: async () =>
        useNotificationCenter.setState(useNotificationCenter.getInitialState()),
};
