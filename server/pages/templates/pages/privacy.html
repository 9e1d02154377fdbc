{% extends "pages/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p class="lead">
  {{ operator_name }} (“we”) runs the Layerworth sync service and dashboard, and is responsible for
  the data described here.
</p>

<section class="card summary">
  <h2>In short</h2>
  <ul>
    <li>Without an account, your workshop stays on your phone and we receive nothing.</li>
    <li>If you sign in, we store your e-mail address and your workshop, so that your devices stay in step.</li>
    <li>Your models, slicer files and spreadsheets are never uploaded.</li>
    <li>There are no adverts, analytics or trackers, and we do not sell data.</li>
  </ul>
</section>

<h2>What we store when you sign in</h2>
<p>We need the first three to provide the service you ask for, and the rest to keep it secure.</p>
<dl class="card">
  <div>
    <dt>Account</dt>
    <dd>
      Your e-mail address, and when you created the account, last synced a change and last signed in
      to the dashboard.
      <small>Kept until you delete your account.</small>
    </dd>
  </div>
  <div>
    <dt>Workshop</dt>
    <dd>
      Your business profile (name, address, contact details, tax ID, rates, warranty text and payment
      link), printers, materials, hardware and orders. An order holds your client’s name and contact
      details, your notes, prices, payments you have recorded, and the name of any file you imported.
      Each record notes when it was changed, and a random number that stands for the device.
      <small>Kept until you delete your account.</small>
    </dd>
  </div>
  <div>
    <dt>Logo</dt>
    <dd>
      The image file as you chose it. Only your own account can download it.
      <small>Erased when you replace it or delete your account, and within {{ unused_logo_days|add:1 }} days of your removing it.</small>
    </dd>
  </div>
  <div>
    <dt>Sign-in codes</dt>
    <dd>
      A one-way fingerprint of the code and of the address it was sent to, never the code itself.
      <small>Valid for {{ code_minutes }} minutes. Erased when used, or by the next daily clean-up.</small>
    </dd>
  </div>
  <div>
    <dt>Signed-in devices</dt>
    <dd>
      For each phone, a one-way fingerprint of its sign-in token and when it was last used. For each
      browser, a session.
      <small>Kept until you sign out. A phone’s expires after {{ token_days }} days without use, and a browser’s after {{ session_days }} days.</small>
    </dd>
  </div>
  <div>
    <dt>Abuse counters</dt>
    <dd>
      How many codes were requested or mistyped, filed under a one-way fingerprint of the e-mail
      address or IP address.
      <small>Erased within two days.</small>
    </dd>
  </div>
</dl>
<p>
  The server’s error log records the time, path and cause of a failed request. It holds no codes or
  tokens. Like any website’s, the machines that carry our traffic see your IP address and may log it.
</p>

<h2>When you delete a record</h2>
<p>
  A deleted record is marked as deleted and kept, so that a phone that was offline learns of it and
  your stock and order numbers stay right. Deleting an order erases its client’s name, contact
  details and notes. Its title, jobs, prices and payments remain until you delete your account.
</p>

<h2>Your clients’ details</h2>
<p>
  You decide which client details to enter, and you are responsible for them. We store them on your
  behalf, only to sync them between your devices. We never contact your clients.
</p>

<h2>Who else handles data</h2>
<p>
  Our hosting provider stores the database, and our mail provider delivers your sign-in codes.
  Purchases are handled by the App Store or Google Play: our server receives no card details and no
  record of your purchase. Quotes are made on your phone and go only where you share them.
</p>

<h2>Cookies</h2>
<p>
  The dashboard sets two cookies, both essential: <code>sessionid</code> keeps you signed in, and
  <code>csrftoken</code> stops other sites from acting in your name. It also remembers your display
  preferences in your browser.
</p>

<h2 id="delete-account">Deleting your account</h2>
<p>
  Choose <strong>Account</strong>, then <strong>Delete account</strong>, in the app or on the
  <a href="/">dashboard</a>. This erases your account, workshop and logo from the server at once and
  signs out every device. Copies in our backups disappear as those backups expire. The data on your
  phone stays there until you remove the app.
</p>

<h2>Your rights</h2>
<p>
  You can view, correct and export your workshop in the app at any time, on any plan. For anything
  else, including a copy of what we hold or an objection to how we use it, write to
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. You can also complain to your data
  protection authority.
</p>
{% endblock %}
