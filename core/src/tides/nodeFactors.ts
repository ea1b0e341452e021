// How the moon's 18.6-year cycle scales (f) and shifts (u, in degrees) each basic constituent.
// From Schureman, Manual of Harmonic Analysis and Prediction of Tides, whose symbols these are.
import type { AstroData, Fundamentals, NodalCorrection } from "@neaps/tide-predictor";

export const RADIANS_PER_DEG = Math.PI / 180;

const sin = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEG);
const cos = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEG);
const tan = (degrees: number): number => Math.tan(degrees * RADIANS_PER_DEG);
const atan2 = (y: number, x: number): number => Math.atan2(y, x) / RADIANS_PER_DEG;

function M2({ I, xi, nu }: AstroData): NodalCorrection {
  return { f: cos(I.value / 2) ** 4 / 0.9154, u: 2 * xi.value - 2 * nu.value };
}

function O1({ I, xi, nu }: AstroData): NodalCorrection {
  return { f: (sin(I.value) * cos(I.value / 2) ** 2) / 0.38, u: 2 * xi.value - nu.value };
}

function K1({ I, nu, nup }: AstroData): NodalCorrection {
  const sin2I = sin(2 * I.value);
  return {
    f: Math.sqrt(0.8965 * sin2I ** 2 + 0.6001 * sin2I * cos(nu.value) + 0.1006),
    u: -nup.value,
  };
}

function K2({ I, nu, nupp }: AstroData): NodalCorrection {
  const sinI = sin(I.value);
  return {
    f: Math.sqrt(19.0444 * sinI ** 4 + 2.7702 * sinI ** 2 * cos(2 * nu.value) + 0.0981),
    u: -2 * nupp.value,
  };
}

function J1({ I, nu }: AstroData): NodalCorrection {
  return { f: sin(2 * I.value) / 0.7214, u: -nu.value };
}

function OO1({ I, xi, nu }: AstroData): NodalCorrection {
  return { f: (sin(I.value) * sin(I.value / 2) ** 2) / 0.0164, u: -2 * xi.value - nu.value };
}

function Mm({ I }: AstroData): NodalCorrection {
  return { f: (2 / 3 - sin(I.value) ** 2) / 0.5021, u: 0 };
}

function Mf({ I, xi }: AstroData): NodalCorrection {
  return { f: sin(I.value) ** 2 / 0.1578, u: -2 * xi.value };
}

function M3({ I, xi, nu }: AstroData): NodalCorrection {
  return { f: cos(I.value / 2) ** 6 / 0.8758, u: 3 * xi.value - 3 * nu.value };
}

function L2(sky: AstroData): NodalCorrection {
  const { f, u } = M2(sky);
  const tanSquared = tan(sky.I.value / 2) ** 2;
  const twoP = 2 * sky.P.value;
  return {
    f: f * Math.sqrt(1 - 12 * tanSquared * cos(twoP) + 36 * tanSquared ** 2),
    u: u - atan2(sin(twoP), 1 / (6 * tanSquared) - cos(twoP)),
  };
}

function M1(sky: AstroData): NodalCorrection {
  const { I, P, xi, nu } = sky;
  const Q = atan2((5 * cos(I.value) - 1) * sin(P.value), (7 * cos(I.value) + 1) * cos(P.value));
  return { f: O1(sky).f * Math.sqrt(2.31 + 1.435 * cos(2 * P.value)), u: xi.value - nu.value + Q };
}

export const NODE_FACTORS: Fundamentals = { M2, O1, K1, K2, J1, OO1, Mm, Mf, M3, L2, M1 };
