import { useImperativeHandle, useRef } from "react";
import { View } from "react-native";

const PHOTO_SIZE = { width: 900, height: 1200 };

const SCENES = {
  front: `
    <rect width="300" height="400" fill="#8794ab"/>
    <path d="M20 400c0-80 60-104 130-104s130 24 130 104z" fill="#2c3d66"/>
    <rect x="126" y="250" width="48" height="66" rx="22" fill="#c48d69"/>
    <ellipse cx="150" cy="172" rx="70" ry="76" fill="#3a2a22"/>
    <ellipse cx="150" cy="200" rx="62" ry="76" fill="#d9a27c"/>
    <circle cx="126" cy="192" r="6" fill="#3a2a22"/><circle cx="174" cy="192" r="6" fill="#3a2a22"/>
    <path d="M128 234q22 18 44 0" fill="none" stroke="#8a4b3a" stroke-width="5"/>`,
  back: `
    <rect width="300" height="400" fill="#6b5442"/>
    <rect x="45" y="134" width="210" height="132" rx="10" fill="#e8eef7"/>
    <rect x="59" y="174" width="58" height="76" rx="4" fill="#a9b8d4"/>
    <text x="59" y="160" font-family="sans-serif" font-size="13" fill="#2c3d66">SAMPLE DOCUMENT</text>
    <path d="M131 184h106M131 204h80M131 224h96M131 244h56" stroke="#8794ab" stroke-width="7"/>`
};

/**
 * Shows a drawn face or document, so that the preview needs no webcam.
 *
 * @type {import("@/adapters").CameraAdapter}
 */
export const camera = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  Viewfinder
};

function Viewfinder({ ref, facing, onReady, style }) {
  const imageRef = useRef(null);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">${SCENES[facing]}</svg>`;

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const canvas = Object.assign(document.createElement("canvas"), PHOTO_SIZE);
      canvas.getContext("2d").drawImage(imageRef.current, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL("image/jpeg");
    }
  }));

  return (
    <View style={style}>
      <img
        ref={imageRef}
        alt=""
        src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
        onLoad={onReady}
        style={{ width: "100%", height: "100%", objectFit: "cover" }}
      />
    </View>
  );
}
