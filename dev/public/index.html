<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>University Notes Planner</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      .status-bar {
        position: fixed;
        inset: 0 28px auto 44px;
        display: flex;
        align-items: center;
        gap: 6px;
        font:
          15px inter600,
          sans-serif;
        color: white;
        mix-blend-mode: difference;
        pointer-events: none;
      }
      @media (width > 500px) {
        .status-bar {
          left: 22px;
        }
      }
      /* A sheet's backdrop is mid-grey, and so is its inverse. */
      body:has([role='dialog']) .status-bar {
        color: rgb(from var(--window-color) calc(255 - r) calc(255 - g) calc(255 - b));
        mix-blend-mode: normal;
      }
      /* Focusing a field in a sheet that is still sliding in must not scroll its containers. */
      [role='dialog'],
      [role='dialog'] > div > div {
        overflow: clip !important;
      }
      /* A phone draws no focus ring around a text field. */
      #root [dir]:is(input, textarea) {
        outline: none;
        caret-color: #5b73f0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
