import { clusterMarkers, type ListingMarker, type MarkerCluster } from '@zaure/domain/searchMap';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { CAMERA_LIMITS } from '../../../lib/mapCamera';
import type { MapHandle, MapViewport } from '../../../lib/mapTypes';
import { useActiveSearch } from '../../../stores/searchStore';
import { BaseMap } from '../../map/BaseMap';
import { getClusterDisplay } from './clusterDisplay';
import { calculateMarkerSize, createEnclosingCamera } from './resultsCamera';

// Within half a level of the limit, zooming further would not separate a cluster.
const MAX_EXPANDABLE_ZOOM = CAMERA_LIMITS.maxZoom - 0.5;

interface ClusterMapProps {
  markers: ListingMarker[];
  selectedListingId: string | undefined;
  attributionOffset: number;
  /** Receives the listings at the pressed point, or none for a press on the map itself. */
  onSelect(listingIds: string[]): void;
  onViewportChange(viewport: MapViewport, isUserGesture: boolean): void;
}

/** Fills the screen with a map of the markers, clustered for the current zoom. */
export function ClusterMap({
  markers,
  selectedListingId,
  attributionOffset,
  onSelect,
  onViewportChange,
}: ClusterMapProps): ReactElement {
  const { area, filters } = useActiveSearch();
  const mapRef = useRef<MapHandle>(null);
  const [zoom, setZoom] = useState(CAMERA_LIMITS.minZoom);
  const isMapArea = area.filters.north !== undefined;

  // After "Search this area" the camera stays where the user put it.
  useEffect(() => {
    if (isMapArea || markers.length === 0) return;
    mapRef.current?.moveCamera(createEnclosingCamera(markers));
  }, [isMapArea, markers]);

  function handleViewportChange(viewport: MapViewport, isUserGesture: boolean): void {
    setZoom(viewport.zoom);
    onViewportChange(viewport, isUserGesture);
  }

  function handleClusterPress(cluster: MarkerCluster): void {
    if (cluster.markers.length > 1 && zoom < MAX_EXPANDABLE_ZOOM) {
      mapRef.current?.moveCamera(createEnclosingCamera(cluster.markers));
    } else {
      onSelect(cluster.markers.map((marker) => marker.id));
    }
  }

  const annotations = clusterMarkers(markers, calculateMarkerSize(zoom)).map((cluster) => ({
    id: cluster.markers[0].id,
    coordinates: cluster,
    onPress: () => handleClusterPress(cluster),
    ...getClusterDisplay(cluster, filters, selectedListingId),
  }));

  return (
    <BaseMap
      ref={mapRef}
      initialCamera={createEnclosingCamera(markers)}
      markers={annotations}
      attributionOffset={attributionOffset}
      onViewportChange={handleViewportChange}
      onPress={() => onSelect([])}
      className="absolute inset-0"
    />
  );
}
