export { WeatherLocationsSheet as default } from "@/weather/components/WeatherLocationsSheet";
