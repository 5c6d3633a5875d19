let pendingVisit = null;

/** A popup, from which the development server's return page posts the deep link. */
export const systemBrowser = {
    openConsentPage(url) {
        pendingVisit?.resolve(null);
        const popup = window.open(url, "consent", "width=420,height=560");
        return new Promise(resolve => {
            pendingVisit = { popup, resolve };
        });
    },
};

window.addEventListener("message", ({ source, data: deepLink }) => {
    if (source && source === pendingVisit?.popup) {
        pendingVisit.popup.close();
        pendingVisit.resolve(deepLink);
    }
});
