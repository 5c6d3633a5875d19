<!doctype html>
<html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Flipcrate</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/preview.css" />
    <main id="phone"></main>
    <aside id="panel"></aside>
    <script src="/dev/preview.bundle?platform=web"></script>
</html>
