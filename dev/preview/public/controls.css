button,
select,
input {
  min-height: 28px;
  padding: 0 8px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

select,
input {
  flex: none;
  width: 144px;
}

button,
select,
summary,
[role='switch'] {
  cursor: pointer;
}

button {
  padding: 5px 10px;

  &:hover:enabled {
    border-color: var(--accent);
  }

  &:active {
    opacity: 0.7;
  }

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }

  &.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: #ffffff;
  }

  &.link {
    padding: 0;
    border: 0;
    color: var(--accent);
  }
}

summary {
  padding-block: 4px;
  color: var(--accent);
}

[role='switch'] {
  appearance: none;
  width: 36px;
  min-height: 20px;
  border: 0;
  border-radius: 10px;
  background: radial-gradient(circle, #ffffff 7px, transparent 8px) left / 20px no-repeat #8593a8;
  transition: background 0.15s;

  &:checked {
    background-color: var(--primary);
    background-position: right;
  }
}

@media (pointer: coarse) {
  button,
  select,
  summary,
  #panel .row {
    min-height: 44px;
    margin-block: 2px;
    align-content: center;
  }
}
