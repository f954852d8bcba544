export const CITIES = {
  Lagos: {
    name: 'Lagos',
    lat: 6.5095,
    lng: 3.3711,
    radiusKm: 40,
    timeZone: 'Africa/Lagos',
    baseFeeMinor: 150_000,
    perKmFeeMinor: 25_000,
    isLive: true,
  },
  Abuja: {
    name: 'Abuja',
    lat: 9.0765,
    lng: 7.47,
    radiusKm: 30,
    timeZone: 'Africa/Lagos',
    baseFeeMinor: 150_000,
    perKmFeeMinor: 20_000,
    isLive: true,
  },
};

const inLagos = (lat: number, lng: number) => ({ city: 'Lagos' as const, lat, lng });
const inAbuja = (lat: number, lng: number) => ({ city: 'Abuja' as const, lat, lng });

/** Real districts, at about their centres. */
export const DISTRICTS = {
  Yaba: inLagos(6.5095, 3.3711),
  Surulere: inLagos(6.4969, 3.3481),
  'Ebute Metta': inLagos(6.4865, 3.3806),
  Akoka: inLagos(6.5244, 3.3886),
  Gbagada: inLagos(6.5556, 3.3892),
  Ilupeju: inLagos(6.5536, 3.3567),
  Maryland: inLagos(6.5711, 3.3675),
  Ikeja: inLagos(6.6018, 3.3515),
  Magodo: inLagos(6.6194, 3.3831),
  Ogudu: inLagos(6.5775, 3.3936),
  Ikoyi: inLagos(6.4541, 3.4347),
  'Victoria Island': inLagos(6.4281, 3.4219),
  Lekki: inLagos(6.4474, 3.4723),
  Ajah: inLagos(6.4698, 3.5852),
  Festac: inLagos(6.4667, 3.2833),
  Apapa: inLagos(6.4489, 3.359),
  Wuse: inAbuja(9.0765, 7.47),
  Maitama: inAbuja(9.0882, 7.4934),
  Garki: inAbuja(9.0333, 7.4833),
  Asokoro: inAbuja(9.0437, 7.5244),
  Jabi: inAbuja(9.0686, 7.4253),
  Gwarinpa: inAbuja(9.1099, 7.4042),
  Utako: inAbuja(9.0683, 7.4446),
  Kubwa: inAbuja(9.1538, 7.322),
};
export type District = keyof typeof DISTRICTS;
