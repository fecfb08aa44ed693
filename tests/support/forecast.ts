/** Made up, in the shape that Open-Meteo's OpenAPI description gives for `/v1/forecast`. */
export const forecast = {
  latitude: 32.22,
  longitude: -98.2,
  timezone: 'America/Chicago',
  current: {
    time: '2027-03-12T14:00',
    temperature_2m: 71.6,
    weather_code: 2,
    wind_speed_10m: 12.3,
  },
  daily: {
    time: ['2027-03-12', '2027-03-13', '2027-03-14'],
    temperature_2m_max: [74.1, 64, 58.4],
    temperature_2m_min: [48.2, 41, 35.9],
    precipitation_probability_max: [20, null, 0],
    weather_code: [2, 95, 0],
  },
};
