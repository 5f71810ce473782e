header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  gap: 4px 16px;
  margin-bottom: 12px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  column-gap: 12px;
}

section {
  margin-bottom: 12px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--card);
  overflow-wrap: anywhere;
}

h2 {
  margin-bottom: 2px;
  font-size: 14px;
}

code {
  font-size: 12px;
}

.hint {
  color: var(--secondary-text);
  font-size: 12px;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}

.key .hint {
  flex: 1;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-block: 4px;

  &:empty {
    display: none;
  }

  button {
    flex: auto;
  }
}

.offer,
.notification {
  margin-block: 6px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--fill);
}

.offer {
  min-height: 108px;
  margin-top: 10px;

  &.empty {
    display: grid;
    place-items: center;
  }

  strong {
    font-size: 18px;
  }
}

.address::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--tone);
}

.pill {
  padding: 2px 10px;
  border-radius: 20px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--tone, var(--secondary-text));
  font-size: 12px;
  white-space: nowrap;
}

.pickup,
.tapped,
.assigned {
  --tone: var(--good);
}

.open {
  --tone: var(--waiting);
}

.destination,
.unavailable {
  --tone: var(--bad);
}

.notification {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;

  .content {
    display: grid;
    flex: 1 1 60%;
    padding: 0;
    border: 0;
    background: none;
    text-align: start;
    white-space: pre-line;
  }
}

/* Fixed, so that it is seen even when the panel is below the phone. */
.prompt {
  position: fixed;
  inset: 0;
  width: min(360px, 100% - 24px);
  height: fit-content;
  margin: auto;
  padding: 14px 16px;
  border: 2px solid var(--accent);
  box-shadow: 0 0 0 100vmax rgb(11 19 32 / 45%);

  h2 {
    margin-bottom: 10px;
    font-size: 18px;
  }
}
