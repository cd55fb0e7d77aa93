import { useSelector } from 'react-redux';
import { selectOverlayOpacity } from '../map/catalog/layersSlice.js';
import { CloseWeatherButton } from './components/CloseWeatherButton.js';
import { RadarPlayer } from './components/RadarPlayer.js';
import { RadarDetails } from './components/RadarStatus.js';
import { SpeedLimitBanner, SpeedLimitDetails } from './components/SpeedLimitOverlay.js';
import { TideStationBanner, TideStationDetails } from './components/TideStationOverlay.js';
import { WeatherChip } from './components/WeatherChip.js';
import { RadarLayer } from './layers/RadarLayer.js';
import { SpeedLimitLayer } from './layers/SpeedLimitLayer.js';
import { TideStationLayer } from './layers/TideStationLayer.js';
import { radarSlice } from './radarSlice.js';
import { createWeatherCache } from './services/weatherCache.js';
import { TideStationSheet } from './TideStationSheet.js';
import { WeatherSheet } from './WeatherSheet.js';

/** Returns a slot component that renders `Component` only while the overlay is on. */
function bindToOverlay(overlayId, Component) {
  return function OverlaySlot() {
    const isOn = useSelector((state) => selectOverlayOpacity(state, overlayId) !== null);
    return isOn && <Component />;
  };
}

export const weatherFeature = {
  slices: [radarSlice],
  createControllers: (runtime) => ({ weatherCache: createWeatherCache(runtime) }),
  mapSheets: {
    weather: { Component: WeatherSheet, Controls: CloseWeatherButton },
    tideStation: { Component: TideStationSheet },
  },
  mapOverlays: [
    {
      id: 'radar',
      title: 'Weather radar',
      subtitle: 'Rain and snow in the last hour',
      icon: 'radar',
      defaultOpacity: 0.55,
      attribution: 'Radar: NOAA / National Weather Service.',
      Layer: RadarLayer,
      Details: RadarDetails,
    },
    {
      id: 'speedLimits',
      title: 'Speed limits',
      subtitle: 'Posted signs always apply',
      icon: 'speedometer',
      defaultOpacity: 1,
      attribution: 'Speed limits © OpenStreetMap contributors.',
      Layer: SpeedLimitLayer,
      Details: SpeedLimitDetails,
    },
    {
      id: 'tideStations',
      title: 'Tide stations',
      subtitle: 'Tap one for its tides',
      icon: 'waves-arrow-up',
      defaultOpacity: 1,
      attribution: 'Tide stations: NOAA/NOS/CO-OPS.',
      Layer: TideStationLayer,
      Details: TideStationDetails,
    },
  ],
  slots: {
    mapChips: [WeatherChip],
    mapBanners: [
      bindToOverlay('speedLimits', SpeedLimitBanner),
      bindToOverlay('tideStations', TideStationBanner),
    ],
    mapFooter: [bindToOverlay('radar', RadarPlayer)],
  },
};
