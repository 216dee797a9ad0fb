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
