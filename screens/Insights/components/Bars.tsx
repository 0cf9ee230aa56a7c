export { BarCanvas as Bars } from "./BarCanvas";
