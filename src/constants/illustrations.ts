import alarmClock from "@/assets/illustrations/alarm-clock.webp";
import antenna from "@/assets/illustrations/antenna.webp";
import bags from "@/assets/illustrations/bags.webp";
import bell from "@/assets/illustrations/bell.webp";
import calendar from "@/assets/illustrations/calendar.webp";
import camera from "@/assets/illustrations/camera.webp";
import celebration from "@/assets/illustrations/celebration.webp";
import check from "@/assets/illustrations/check.webp";
import coin from "@/assets/illustrations/coin.webp";
import dentist from "@/assets/illustrations/dentist.webp";
import envelope from "@/assets/illustrations/envelope.webp";
import gift from "@/assets/illustrations/gift.webp";
import hairSalon from "@/assets/illustrations/hair-salon.webp";
import heart from "@/assets/illustrations/heart.webp";
import hospital from "@/assets/illustrations/hospital.webp";
import hourglass from "@/assets/illustrations/hourglass.webp";
import lock from "@/assets/illustrations/lock.webp";
import magnifier from "@/assets/illustrations/magnifier.webp";
import map from "@/assets/illustrations/map.webp";
import medicalCheckup from "@/assets/illustrations/medical-checkup.webp";
import osteopathy from "@/assets/illustrations/osteopathy.webp";
import petTrimming from "@/assets/illustrations/pet-trimming.webp";
import pharmacy from "@/assets/illustrations/pharmacy.webp";
import pin from "@/assets/illustrations/pin.webp";
import relaxation from "@/assets/illustrations/relaxation.webp";
import restaurant from "@/assets/illustrations/restaurant.webp";
import shoe from "@/assets/illustrations/shoe.webp";
import star from "@/assets/illustrations/star.webp";
import takeout from "@/assets/illustrations/takeout.webp";
import ticket from "@/assets/illustrations/ticket.webp";
import veterinary from "@/assets/illustrations/veterinary.webp";
import wave from "@/assets/illustrations/wave.webp";

export const ILLUSTRATIONS = {
  alarmClock,
  antenna,
  bags,
  bell,
  calendar,
  camera,
  celebration,
  check,
  coin,
  dentist,
  envelope,
  gift,
  hairSalon,
  heart,
  hospital,
  hourglass,
  lock,
  magnifier,
  map,
  medicalCheckup,
  osteopathy,
  petTrimming,
  pharmacy,
  pin,
  relaxation,
  restaurant,
  shoe,
  star,
  takeout,
  ticket,
  veterinary,
  wave,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
