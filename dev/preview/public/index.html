<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Laqta preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/controls.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <main class="phone">
      <iframe id="app" title="Laqta"></iframe>
      <div id="build" role="status">
        <h1>Building Laqta</h1>
        <progress aria-label="Build progress"></progress>
        <p>The first build takes a minute or two.</p>
        <pre></pre>
      </div>
    </main>
    <aside id="panel" aria-label="Preview panel"></aside>

    <script type="module">
      const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true';
      const PROGRESS_INTERVAL_MS = 500;
      const frame = document.querySelector('#app');
      const build = document.querySelector('#build');
      const [heading, progress, hint, details] = build.children;

      async function fetchStatus() {
        return (await fetch('/status.json')).json();
      }

      async function showProgress() {
        const { transformedFileCount, totalFileCount } = await fetchStatus();
        if (totalFileCount === 0 || progress.hidden) return;
        // The total grows as Metro finds imports, so the plain ratio would overstate the progress.
        progress.value = Math.max(progress.value, (transformedFileCount / totalFileCount) ** 2);
        details.textContent = `${transformedFileCount} of ${totalFileCount} files`;
      }

      function showFailure(error) {
        heading.textContent = 'The build failed';
        progress.hidden = true;
        hint.textContent = 'Fix the error, then reload this page.';
        details.textContent = error.message.replace(/\u001b\[[\d;]*m/g, '');
      }

      async function loadApp() {
        const response = await fetch(BUNDLE_URL);
        const body = await response.text();
        if (!response.ok) throw new Error(JSON.parse(body).message);

        const query = new URLSearchParams(location.search);
        const { server } = await fetchStatus();
        if (server && !query.has('server')) query.set('server', server);
        frame.src = `/phone.html?${query}`;
        await new Promise(resolve => (frame.onload = resolve));

        const script = Object.assign(document.createElement('script'), { src: BUNDLE_URL });
        frame.contentDocument.body.append(script);
        await new Promise(resolve => (script.onload = resolve));
        build.remove();
      }

      const progressTimer = setInterval(showProgress, PROGRESS_INTERVAL_MS);
      await loadApp().catch(showFailure);
      clearInterval(progressTimer);
    </script>
  </body>
</html>
