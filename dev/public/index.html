<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        display: flex;
        justify-content: center;
        margin: 0;
        overflow: hidden;
        background: #d9d2c5;
      }
      #root {
        display: flex;
        flex: 1;
        min-width: 0;
        overflow: clip;
        word-break: keep-all;
      }

      /* A phone's inputs grow with their text and have no focus ring, and its scroll bars overlay. */
      #root textarea {
        field-sizing: content;
        word-break: keep-all;
      }
      #root :is(input, textarea) {
        outline: none;
        caret-color: #c9573f;
      }
      #root * {
        scrollbar-width: none;
      }

      #controls {
        display: none;
      }
      @media (min-width: 720px) {
        #root {
          flex: 0 0 390px;
          box-shadow: 0 0 32px rgb(0 0 0 / 15%);
        }
        #controls {
          display: grid;
          align-content: safe center;
          overflow-y: auto;
          gap: 10px;
          width: 220px;
          margin-left: 40px;
          color: #1f1b16;
          font:
            13px Pretendard-Regular,
            sans-serif;
        }
        #controls label {
          display: grid;
          gap: 4px;
        }
        #controls :is(button, select) {
          padding: 8px;
          border: 1px solid #bdb4a4;
          border-radius: 8px;
          background: #fffdf9;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls" aria-label="Stand-in controls"></aside>
  </body>
</html>
