iframe {
  width: 390px;
  height: 844px;
}
