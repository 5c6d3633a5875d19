<!doctype html>
<title>Returning to Flipcrate</title>
<script>
    const deepLink = `flipcrate://oauth${location.search}`;
    // The preview cannot receive a deep link, so it opens the consent page in a popup.
    if (window.opener) {
        window.opener.postMessage(deepLink, "*");
    } else {
        location.replace(deepLink);
    }
</script>
