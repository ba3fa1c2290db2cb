.widget-card {
  display: grid;
  flex: none;
  grid-template: auto auto 1fr auto / 100%;
  gap: 3px;
  width: 158px;
  height: 158px;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#fff, #2c2c2e);
  box-shadow: 0 1px 8px rgb(0 0 0 / 16%);
  color: light-dark(#000, #fff);
  text-align: left;
  cursor: pointer;
}

.widget-card-emoji {
  font: 26px/1.3 'Noto Color Emoji';
}

.widget-card-title {
  overflow: hidden;
  font: 15px Inter-Bold;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget-card-date {
  color: light-dark(#666, #ababab);
  font: 12px Inter-Regular;
}

.widget-card-action {
  border-radius: 12px;
  background: #006ae0;
  color: #fff;
  font: 14px/36px Inter-SemiBold;
  text-align: center;
}
