/* Leaflet raises every svg in its panes, which would reorder the layers of a marker's artwork. */
.leaflet-map-pane .leaflet-marker-pane svg {
  z-index: auto;
}
