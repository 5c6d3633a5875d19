<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Fake {{ provider_name }} consent</title>
        <style>
            form {
                display: grid;
                gap: 16px;
                max-width: 340px;
                margin: 32px auto;
                font-family: system-ui, sans-serif;
            }
            #address,
            button {
                padding: 12px;
                font: inherit;
            }
        </style>
    </head>
    <body>
        <form method="post">
            <h1>Fake {{ provider_name }} consent</h1>
            <label for="address">Email (any address works)</label>
            <input id="address" name="address" type="email" value="{{ address }}" required />
            {% if has_mail_scope %}
            <label><input name="mail" type="checkbox" checked /> Read your mail</label>
            {% endif %}
            <button name="allow">Allow</button>
            <button name="decline" formnovalidate>Decline</button>
        </form>
    </body>
</html>
