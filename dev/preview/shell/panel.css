.panel {
  --accent: light-dark(#006ae0, #409cff);
  --muted: light-dark(#5c616b, #a4a9b3);
  --surface: light-dark(#f2f3f6, #2f323a);

  flex: 0 1 680px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 20px 0 8px;
  overflow-y: auto;
  accent-color: var(--accent);
}

.panel header {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-bottom: 16px;
}

.panel header img {
  width: 44px;
  border-radius: 10px;
}

.panel h1 {
  margin: 0;
  font: 20px Inter-Bold;
}

.panel h2 {
  margin: 0 0 2px;
  font: 14px Inter-SemiBold;
}

.panel p {
  margin: 0;
  color: var(--muted);
  line-height: 1.4;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  column-gap: 12px;
}

.panel section {
  display: grid;
  grid-template-columns: 100%;
  gap: 5px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #202329);
}

.field {
  display: grid;
  grid-template-columns: 1fr 185px;
  align-items: center;
  min-height: 26px;
}

.panel :is(select, textarea, input:not([type='checkbox'], [type='range'])) {
  min-width: 0;
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: none;
}

.panel [role='switch'] {
  justify-self: end;
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 22px
    no-repeat light-dark(#c4c8d0, #4a4e58);
  transition: background 150ms;
  cursor: pointer;
}

.panel [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.commands {
  display: flex;
  gap: 6px;
}

.commands > * {
  flex: auto;
}

.command {
  padding: 8px 10px;
  border: 0;
  border-radius: 8px;
  background: color-mix(in srgb, var(--accent) 11%, transparent);
  color: var(--accent);
  font: 13px Inter-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}

.command:hover {
  background: color-mix(in srgb, var(--accent) 20%, transparent);
}

.widget-row {
  display: flex;
  gap: 14px;
  align-items: center;
  margin: 4px 0 8px;
}

.widget-row > div {
  display: grid;
  gap: 8px;
}

.activity {
  max-height: 150px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.activity li {
  padding: 6px 0;
  border-top: 1px solid var(--surface);
}
