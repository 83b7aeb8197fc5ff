import { lightTheme } from '../../src/styles/theme.js';

export const LIGHT_PALETTE = {
  ground: lightTheme.colors.mapGround,
  park: '#C9E2BF',
  water: '#ABD3E6',
  building: '#DADFD8',
  extrudedBuilding: '#F1F1EA',
  roadCasing: '#D0D7CF',
  road: '#FFFFFF',
  majorRoad: '#FFF8E0',
  motorway: '#C9D1DB',
  symbol: '#97A5A3',
  label: '#55615F',
  parkLabel: '#3C6B3A',
  waterLabel: '#2C6383',
  labelHalo: '#FFFFFF',
};

export const DARK_PALETTE = {
  ground: '#222C2E',
  park: '#20392E',
  water: '#183D52',
  building: '#2A3638',
  extrudedBuilding: '#445457',
  roadCasing: '#1B2426',
  road: '#3B4A4C',
  majorRoad: '#526263',
  motorway: '#455666',
  symbol: '#728381',
  label: '#B0BDBB',
  parkLabel: '#82B795',
  waterLabel: '#7FB2CF',
  labelHalo: '#161E20',
};

export const SATELLITE_PALETTE = {
  ground: '#46523A',
  park: '#2F4D2A',
  water: '#1D3C47',
  building: '#86786B',
  extrudedBuilding: '#A3917F',
  roadCasing: '#353D2F',
  road: '#73766F',
  majorRoad: '#8C8C82',
  motorway: '#94948E',
  symbol: '#D5D8CE',
  label: '#FFFFFF',
  parkLabel: '#D3EFC4',
  waterLabel: '#C3E4F4',
  labelHalo: '#20261C',
};
