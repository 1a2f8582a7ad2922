import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  type EdgeInsets,
} from 'react-native-safe-area-context';

import { App } from '@/App';

import { createBrowserServices } from './createBrowserServices';
import { loadFonts } from './loadFonts';

const services = createBrowserServices(new URLSearchParams(location.search).get('scenario'));

const portraitInsets: EdgeInsets = { top: 47, bottom: 34, left: 0, right: 0 };
const landscapeInsets: EdgeInsets = { top: 0, bottom: 21, left: 47, right: 47 };
const homeButtonPhoneInsets: EdgeInsets = { top: 20, bottom: 0, left: 0, right: 0 };

function getPhoneInsets(width: number, height: number): EdgeInsets {
  if (Math.max(width, height) < 700) return homeButtonPhoneInsets;
  return width > height ? landscapeInsets : portraitInsets;
}

function Preview(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={getPhoneInsets(width, height)}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

void loadFonts();
registerRootComponent(Preview);
