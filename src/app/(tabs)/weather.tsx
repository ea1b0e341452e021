export { WeatherScreen as default } from "@/weather/components/WeatherScreen";
