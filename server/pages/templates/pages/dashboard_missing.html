{% extends "pages/base.html" %}
{% block title %}Dashboard unavailable{% endblock %}
{% block content %}
<h1>The dashboard is not installed here</h1>
<p class="lead">The Layerworth app can still sign in and sync with this server.</p>
<p>
  If you run this server, build the dashboard with <code>npm run build --workspace dashboard</code>,
  or set <code>DASHBOARD_DIRECTORY</code> to its built files. Then restart the server.
</p>
{% endblock %}
