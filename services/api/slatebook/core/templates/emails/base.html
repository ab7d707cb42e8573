<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  {# Mail clients support neither stylesheets nor CSS variables, so token values are inline. #}
  <body style="margin:0;padding:32px 16px;background:#F5FAFF;color:#141A22;font:15px/22px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <div style="max-width:520px;margin:0 auto;overflow-wrap:anywhere">
      <p style="margin:0 0 16px 4px;color:#1668C7;font-size:17px;font-weight:600">{{ sender_name }}</p>
      <div style="padding:24px;background:#FFFFFF;border:1px solid #EDF2F8;border-radius:18px">
        {% block content %}{% endblock %}
      </div>
      <p style="margin:16px 4px 0;color:#616D84;font-size:13px;line-height:18px">{% block footer %}{% endblock %}</p>
    </div>
  </body>
</html>
