export const PRIVACY_TOPICS = [
  {
    icon: 'cellphone',
    title: 'On this phone',
    subtitle:
      'Your tracks, routes, waypoints, settings and offline areas. As a guest, nothing of yours is uploaded. Vehicle readings are never stored.',
  },
  {
    icon: 'cloud-lock-outline',
    title: 'In your account',
    subtitle:
      'Your email, name, tracks, routes and waypoints. Other users cannot read them. Deleting your account removes them.',
  },
  {
    icon: 'account-group-outline',
    title: 'With your circle',
    subtitle:
      'Your name and, while sharing is on, your latest position, speed and battery level. No history is kept.',
  },
  {
    icon: 'forum-outline',
    title: 'In posts and links',
    subtitle: 'What you choose to publish. Lines carry no times, and photos carry no location.',
  },
  {
    icon: 'earth',
    title: 'With map and weather providers',
    subtitle:
      'The area that you look at, search in, route through or drive in, without your name. Headland has no ads or analytics.',
  },
];

export const SERVICE_CREDITS = [
  {
    title: 'Forecast, alerts and radar',
    notice:
      'NOAA / National Weather Service. At sea and outside the United States: weather data by Open-Meteo.com, CC BY 4.0.',
  },
  { title: 'Tides', notice: 'NOAA/NOS/CO-OPS.' },
  {
    title: 'Search, routing and speed limits',
    notice: '© OpenStreetMap contributors, under the Open Database License.',
  },
];

export const SOFTWARE_LICENCES = [
  {
    title: 'MIT License',
    notice:
      'React Native, Expo, React Navigation, Redux Toolkit, Reanimated, Gifted Charts, Day.js and Yup.',
  },
  { title: 'BSD 2-Clause License', notice: 'MapLibre Native and Simplify.js.' },
  { title: 'Apache License 2.0', notice: 'Firebase JavaScript SDK and Material Design Icons.' },
  { title: 'SIL Open Font License 1.1', notice: 'Inter and Noto Sans.' },
];
