import peak from '../../../assets/layers/icon-peak.png';
import campsite from '../../../assets/layers/icon-campsite.png';
import hut from '../../../assets/layers/icon-hut.png';
import harbor from '../../../assets/layers/icon-harbor.png';
import hospital from '../../../assets/layers/icon-hospital.png';
import fuel from '../../../assets/layers/icon-fuel.png';
import parking from '../../../assets/layers/icon-parking.png';
import viewpoint from '../../../assets/layers/icon-viewpoint.png';
import water from '../../../assets/layers/icon-water.png';
import grocery from '../../../assets/layers/icon-grocery.png';
import lodging from '../../../assets/layers/icon-lodging.png';
import food from '../../../assets/layers/icon-food.png';
import nautical from '../../../assets/layers/thumbnail-nautical.jpg';
import outdoor from '../../../assets/layers/thumbnail-outdoor.jpg';
import satellite from '../../../assets/layers/thumbnail-satellite.jpg';
import street from '../../../assets/layers/thumbnail-street.jpg';
import topo from '../../../assets/layers/thumbnail-topo.jpg';

/** The images that the vector styles name in `icon-image`. */
export const MAP_ICONS = {
  peak,
  campsite,
  hut,
  harbor,
  hospital,
  fuel,
  parking,
  viewpoint,
  water,
  grocery,
  lodging,
  food,
};

/** Thumbnails are bundled, so that they appear with no connection. */
export const THUMBNAILS = { topo, satellite, outdoor, street, nautical };
