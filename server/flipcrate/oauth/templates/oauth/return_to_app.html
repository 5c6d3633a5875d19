<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="refresh" content="0; url={{ return_url }}" />
        <title>Return to Flipcrate</title>
        <style>
            body {
                display: grid;
                place-content: center;
                min-height: 100vh;
                margin: 0;
                background: #1976d2;
                color: #fff;
                font-family: system-ui, sans-serif;
                text-align: center;
            }
            a {
                padding: 16px 32px;
                border-radius: 999px;
                background: #ffc83d;
                color: #1f1700;
                font-weight: 600;
                text-decoration: none;
            }
        </style>
    </head>
    <body>
        <h1>Finish in the app</h1>
        <a href="{{ return_url }}">Open Flipcrate</a>
    </body>
</html>
