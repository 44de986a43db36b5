import { useId, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/use-theme';

const PIXELS_PER_DEGREE = 11000;
const METERS_PER_DEGREE = 111320;
const SVG_STYLE = { position: 'absolute', cursor: 'pointer', touchAction: 'none' };
const PIN_PATH = 'M0 0c-7-10-14-17-14-26a14 14 0 0 1 28 0C14-17 7-10 0 0z';

const PALETTES = {
  light: { land: '#EEF0EA', park: '#D3E8CF', water: '#B9DAF0', street: '#FFF', road: '#FBE3A4' },
  dark: { land: '#1F2422', park: '#1D3325', water: '#1C3444', street: '#343A38', road: '#54492B' },
};

const StreetPattern = ({ id, x, y, palette }) => (
  <pattern id={id} x={x} y={y} width="480" height="360" patternUnits="userSpaceOnUse">
    <rect width="480" height="360" fill={palette.land} />
    <path d="M52 52h74l6 62H48zM312 236h82v70h-88zM212 14h60v30h-60z" fill={palette.park} />
    <g fill="none" strokeLinejoin="round">
      <path d="M170 0c0 60 70 90 50 170s-50 130-50 190" stroke={palette.water} strokeWidth="7" />
      <path
        d="M0 45h140l150 8 190-8M0 122h200l120-14 160 14M0 228l130 12 170-12h180M0 314h480
          M42 0v130l14 110-14 120M132 0l8 130-10 110 2 120M286 0l18 150-6 160-12 50M402 0v360"
        stroke={palette.street}
        strokeWidth="5"
      />
      <path
        d="M138 84h342M0 276h298M90 122v238M346 0v228M444 45v269M250 50v264M0 160h138"
        stroke={palette.street}
        strokeWidth="2"
      />
      <path
        d="M0 190c120 0 160-40 250-30s130 30 230 30M360 0c0 110-90 130-90 210s90 90 90 150"
        stroke={palette.road}
        strokeWidth="8"
      />
    </g>
  </pattern>
);

const getOffsetFromCenter = (event) => {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
};

/** An invented street plan centred on `coordinates`; it needs no map tiles. */
const FakeMapView = ({ coordinates, radiusMeters, onChange, accessibilityLabel, style }) => {
  const patternId = useId();
  const palette = useTheme().isDark ? PALETTES.dark : PALETTES.light;
  const [dragOffset, setDragOffset] = useState(null);

  const dragPin = (event) => setDragOffset(event.buttons ? getOffsetFromCenter(event) : null);

  const dropPin = (event) => {
    const { x, y } = getOffsetFromCenter(event);
    setDragOffset(null);
    onChange({
      lat: coordinates.lat - y / PIXELS_PER_DEGREE,
      lng: coordinates.lng + x / PIXELS_PER_DEGREE,
    });
  };

  return (
    <View style={style}>
      <svg
        role="img"
        aria-label={accessibilityLabel}
        width="100%"
        height="100%"
        style={SVG_STYLE}
        onPointerMove={dragPin}
        onPointerLeave={() => setDragOffset(null)}
        onPointerUp={dropPin}
      >
        <StreetPattern
          id={patternId}
          x={Math.round(-coordinates.lng * PIXELS_PER_DEGREE) % 480}
          y={Math.round(coordinates.lat * PIXELS_PER_DEGREE) % 360}
          palette={palette}
        />
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        <svg x="50%" y="50%" overflow="visible">
          <g transform={dragOffset && `translate(${dragOffset.x} ${dragOffset.y})`} fill="#078930">
            <circle
              r={(radiusMeters / METERS_PER_DEGREE) * PIXELS_PER_DEGREE}
              fillOpacity="0.16"
              stroke="#078930"
              strokeWidth="1.5"
            />
            <path d={PIN_PATH} stroke="#FFF" strokeWidth="2" />
            <circle cy="-26" r="5" fill="#FFF" />
          </g>
        </svg>
      </svg>
    </View>
  );
};

export default FakeMapView;
