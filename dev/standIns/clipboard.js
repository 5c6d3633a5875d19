let clipboardText = "";

export const clipboard = {
    readText: async () => clipboardText,
    async writeText(text) {
        clipboardText = text;
    },
};
