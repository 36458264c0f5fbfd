<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Track your clear-aligner wear, tray changes and care, online or off." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#EFE8D9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1B241A" media="(prefers-color-scheme: dark)" />
    <title>Aligner Tracker</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #efe8d9;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A sheet leaves with its screen and keeps what was typed: see components/ui/ModalLayer.tsx. */
      body > div:has([data-screen-covered]) {
        display: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #1b241a;
        }
      }
    </style>
  </head>
  <body>
    <!-- No language can be chosen without JavaScript, so this is said in each. -->
    <noscript>
      <p>Aligner Tracker needs JavaScript. Turn it on for this site, then reload.</p>
      <p lang="de">Aligner Tracker braucht JavaScript. Schalte es für diese Website ein und lade sie neu.</p>
      <p lang="es">Aligner Tracker necesita JavaScript. Actívalo para este sitio y vuelve a cargarlo.</p>
      <p lang="fr">Aligner Tracker a besoin de JavaScript. Activez-le pour ce site, puis rechargez la page.</p>
      <p lang="pt-BR">O Aligner Tracker precisa de JavaScript. Ative-o para este site e recarregue a página.</p>
      <p lang="zh-Hans">Aligner Tracker 需要 JavaScript。请为此网站开启后重新加载。</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
