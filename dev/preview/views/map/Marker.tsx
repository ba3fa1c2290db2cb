import type { MapMarker } from '../../../../src/domain/mapMarker';

const TEARDROP_PATH =
  'M17 42C11.5 34.5 1 26.5 1 17a16 16 0 0 1 32 0c0 9.5-10.5 17.5-16 25z';

function Pin({ marker }: { marker: MapMarker }) {
  return (
    <>
      <svg className="map-pin-shape" viewBox="0 0 34 44">
        <path
          d={TEARDROP_PATH}
          fill={marker.color}
          stroke="#FFFFFF"
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </svg>
      {marker.imageUri ? (
        <img className="map-pin-face" src={marker.imageUri} alt="" />
      ) : (
        <span className="map-pin-face">{marker.label}</span>
      )}
      {marker.isBookmarked && (
        <svg className="map-pin-badge" viewBox="0 0 16 16">
          <circle cx={8} cy={8} r={7.3} fill="#B45309" stroke="#FFFFFF" />
          <path d="M5.3 4.5h5.4v7.2L8 9.9l-2.7 1.8z" fill="#FFFFFF" />
        </svg>
      )}
    </>
  );
}

interface MarkerProps {
  marker: MapMarker;
  onPress: () => void;
}

export function Marker({ marker, onPress }: MarkerProps) {
  return (
    <button
      type="button"
      className={`map-marker map-${marker.kind}`}
      style={{ color: marker.color }}
      aria-label={marker.accessibilityLabel}
      data-selected={marker.isSelected}
      onClick={onPress}
    >
      {marker.kind === 'pin' ? (
        <Pin marker={marker} />
      ) : (
        <span className="map-cluster-disc">
          <span style={{ color: marker.labelColor }}>{marker.label}</span>
        </span>
      )}
    </button>
  );
}
