export { default as Bars } from "./BarCanvas";
