/* Leaflet raises every svg in its panes, which would reorder the layers of a marker's artwork. */
.leaflet-map-pane .leaflet-marker-pane svg {
  z-index: auto;
}

/* Leaflet stacks markers by latitude; Mapbox stacks them in mount order, the selected ones on top. */
.leaflet-marker-icon {
  z-index: 0 !important;
}

.leaflet-marker-icon.selected {
  z-index: 1 !important;
}
