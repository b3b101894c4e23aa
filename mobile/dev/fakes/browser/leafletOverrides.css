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

/* A phone keeps a covered screen's layout, on which the map's sheet and its scroll position depend. */
[aria-hidden='true'][style*='display: none']:has(.leaflet-container) {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls a hidden overflow to reveal a focused row, which would displace the map's sheet. */
:has([data-testid='nearest-list']):is(:has(> [data-testid='map']), [style*='overflow: hidden']) {
  overflow: clip !important;
}
