:root {
  color-scheme: light dark;
  --page: light-dark(#f1f5f9, #060b14);
  --card: light-dark(#ffffff, #141d2e);
  --fill: light-dark(#f1f5f9, #202b40);
  --outline: light-dark(#dbe2ec, #2e3b52);
  --text: light-dark(#111827, #ffffff);
  --secondary-text: light-dark(#5b6472, #94a3b8);
  --primary: light-dark(#152d5e, #2563eb);
  --accent: light-dark(#2563eb, #60a5fa);
  --good: light-dark(#166534, #34d399);
  --waiting: light-dark(#92400e, #fbbf24);
  --bad: light-dark(#b91c1c, #f87171);
  --bezel: light-dark(#0b1320, #2e3b52);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 36px;
  padding: 28px;
  background: var(--page);
  color: var(--text);
  font:
    13px/1.5 ReadexPro-Regular,
    sans-serif;
}

h1,
h2,
strong {
  font-family: ReadexPro-SemiBold, sans-serif;
  font-weight: normal;
}

h1 {
  font-size: 18px;
}

.phone {
  position: sticky;
  top: 28px;
  flex: none;
  width: 390px;
  height: clamp(560px, 100vh - 56px, 844px);
  overflow: hidden;
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 0 0 8px var(--bezel);
}

#app {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

#panel {
  flex: 0 1 700px;
  min-width: 0;
}

#build {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: center;
  align-items: center;
  gap: 12px;
  padding: 24px;
  background: var(--card);

  progress {
    width: 220px;
    accent-color: var(--accent);
  }

  pre {
    max-width: 100%;
    min-height: 1lh;
    overflow: auto;
    color: var(--secondary-text);
    font-size: 12px;
    white-space: pre-wrap;
  }
}

@media (width < 800px) {
  body {
    display: block;
    padding: 0;
  }

  .phone {
    position: relative;
    top: 0;
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: 0 1px var(--outline);
  }

  #panel {
    padding: 16px;
  }
}
