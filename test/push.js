/** A `Push` that records its messages. `launchTarget` is that of a tap which launched the app. */
export function createTestPush({ isAllowed = true, launchTarget } = {}) {
    const push = {
        shownMessages: [],
        scheduledMessages: [],
        register: jest.fn(async () => isAllowed),
        isAllowed: async () => isAllowed,
        openSettings: jest.fn(async () => {}),
        onMessage(onTap) {
            push.tapMessage = message => onTap(message.target);
            if (launchTarget) {
                onTap(launchTarget);
            }
            return () => {};
        },
        async showMessage(message) {
            push.shownMessages.push(message);
        },
        async scheduleMessages(messages) {
            push.scheduledMessages = messages;
        },
        async cancelMessages() {
            push.shownMessages = [];
            push.scheduledMessages = [];
        },
    };
    return push;
}
