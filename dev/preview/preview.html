<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Frondlet phone preview</title>
    <link rel="icon" href="<%= require('../../public/favicon.svg') %>" />
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 24px 48px;
        min-height: 100vh;
        margin: 0;
        padding: 12px;
        background: #f1f5f9;
        color: #1f2937;
        font:
          15px/1.4 system-ui,
          sans-serif;
        accent-color: #166534;
      }
      iframe {
        box-sizing: content-box;
        width: 390px;
        height: clamp(560px, 100vh - 44px, 844px);
        border: 10px solid #111827;
        border-radius: 32px;
        background: #f9fafb;
      }
      form {
        display: grid;
        gap: 16px;
        width: 320px;
        padding: 20px;
        border: 1px solid #e6e6e6;
        border-radius: 16px;
        background: #ffffff;
      }
      h1 {
        display: flex;
        align-items: center;
        gap: 12px;
        margin: 0;
        font-size: 18px;
      }
      p {
        margin: 0;
        color: #4b5563;
        font-size: 13px;
      }
      label {
        display: grid;
        gap: 4px;
        font-size: 13px;
        font-weight: 600;
      }
      label.toggle {
        display: flex;
        align-items: center;
        justify-content: space-between;
        min-height: 44px;
        padding: 0 12px;
        border-radius: 8px;
        background: #f1f5f9;
        font-size: 15px;
        cursor: pointer;
      }
      label.toggle:has(:checked) {
        background: #fef3c7;
        color: #92400e;
      }
      label.toggle input {
        width: 20px;
        height: 20px;
      }
      select,
      input[type='text'],
      nav a {
        width: 100%;
        min-height: 44px;
        padding: 0 12px;
        border: 1.5px solid #d1d5db;
        border-radius: 8px;
        background: #ffffff;
        color: inherit;
        font:
          15px system-ui,
          sans-serif;
      }
      nav {
        display: flex;
        gap: 8px;
      }
      nav a {
        display: grid;
        place-items: center;
        color: #166534;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <iframe
      name="phone"
      title="Frondlet on a phone"
      src="/app/preview-frame.html"></iframe>
    <form name="controls" method="dialog" autocomplete="off">
      <h1>
        <img src="<%= require('../../public/favicon.svg') %>" alt="" />Phone
        preview
      </h1>
      <p>
        A separate device with its own sign-in and storage. Its camera, location
        and network are simulated.
      </p>
      <label class="toggle"
        >Airplane mode <input type="checkbox" name="airplaneMode"
      /></label>
      <label
        >Location
        <select name="locationStatus">
          <option value="ok">Allowed</option>
          <option value="timeout">Allowed, no GPS fix</option>
          <option value="denied">Denied</option>
        </select></label
      >
      <label
        >Position (latitude, longitude)
        <input
          type="text"
          name="coordinates"
          list="positions"
          placeholder="51.4545, -2.5879"
      /></label>
      <datalist id="positions">
        <option value="52.5163, 13.3777">Berlin</option>
        <option value="51.4545, -2.5879">Bristol</option>
        <option value="40.7536, -73.9832">New York</option>
        <option value="30, -40">At sea, no address</option>
      </datalist>
      <label
        >Camera
        <select name="cameraPermission">
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
          <option value="unavailable">No camera</option>
        </select></label
      >
      <label
        >QR code in front of the camera
        <input type="text" name="qrText" maxlength="500" placeholder="None"
      /></label>
      <nav>
        <a href="/app/preview-frame.html" target="phone">Restart app</a>
        <a href="/app/" target="_blank">Office tool</a>
      </nav>
    </form>
  </body>
</html>
