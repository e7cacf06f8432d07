<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #05080f;
        color-scheme: dark;
      }
      * {
        scrollbar-width: none;
      }
      body {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      #test-logins {
        display: none;
      }

      /* A wide window shows the app at a phone's width, with the test logins beside it. */
      @media (min-width: 800px) {
        html body {
          width: 390px;
          margin: 0 auto;
          outline: 1px solid #1d2945;
          /* The transform also confines the app's fixed-position modals to the body. */
          transform: translateX(-150px);
        }
        #test-logins {
          display: block;
          position: absolute;
          inset: 24px auto 24px 414px;
          width: 276px;
          overflow-y: auto;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="test-logins"></aside>
  </body>
</html>
