// Generated from server/openapi.json by `npm run api:generate`. Do not edit.

export interface paths {
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show the form that requests account deletion. */
        get: operations["show_deletion_form"];
        put?: never;
        /**
         * Send the link that confirms account deletion.
         * @description The response is the same whether or not the address has an account.
         */
        post: operations["send_deletion_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/delete/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Show the page that confirms account deletion.
         * @description It deletes nothing, because mail scanners open links before the recipient does.
         */
        get: operations["show_deletion_confirmation"];
        put?: never;
        /** Delete the account of the address that received the link. */
        post: operations["confirm_deletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/analyze": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Analyse a face. It needs no session. */
        post: operations["analyze_face"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a sign-in link and code.
         * @description The response is the same whether or not the address has an account.
         */
        post: operations["send_sign_in_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange a Google ID token for a session.
         * @description It succeeds once per nonce, and creates the account if there is none.
         */
        post: operations["sign_in_with_google"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Show the page that hands Google's response to the app.
         * @description Google cannot redirect to a custom scheme on Android. The response is in the URL fragment, so it
         *     does not reach the server here.
         */
        get: operations["show_google_callback_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Show the page that hands a sign-in link to the app.
         * @description It consumes nothing, because mail scanners open links before the recipient does.
         */
        get: operations["show_sign_in_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the caller's session. */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange a sign-in link or code for a session.
         * @description It succeeds once per sign-in, and creates the account if the address has none. After a resend,
         *     every link works, and only the newest code.
         */
        post: operations["verify_sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the public settings that the app needs. */
        get: operations["get_config"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server reaches its database. */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Open the WebSocket for live updates.
         * @description The client offers the subprotocols `lumela.v1` and `bearer.TOKEN`, which keeps the session token
         *     out of the URL. Close code 4401 means that the session was revoked.
         */
        get: operations["open_socket"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's account. */
        get: operations["get_me"];
        put?: never;
        post?: never;
        /** Delete the caller's account and everything stored about it. */
        delete: operations["delete_me"];
        options?: never;
        head?: never;
        /** Update the caller's account. */
        patch: operations["update_me"];
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users whom the caller blocked, most recent first. */
        get: operations["list_blocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block a user. */
        put: operations["block_user"];
        post?: never;
        /** Withdraw the caller's block of a user. */
        delete: operations["unblock_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export everything that the server holds about the caller. */
        get: operations["export_me"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's posts of every status, newest first. */
        get: operations["list_my_posts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/twin-profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Opt in to Twin Finder, or replace the profile's scan.
         * @description Repeating the current profile changes nothing and does not count towards the limit.
         */
        put: operations["put_twin_profile"];
        post?: never;
        /** Opt out of Twin Finder, which deletes the profile and its thumbnail. */
        delete: operations["delete_twin_profile"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload a photo.
         * @description It is stored as an upright JPEG without metadata, and deleted unless a scan references it within
         *     an hour.
         */
        post: operations["upload_media"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a photo. */
        get: operations["get_media"];
        put?: never;
        post?: never;
        /** Delete an upload that nothing references. */
        delete: operations["delete_media"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the posts that await a decision, oldest first. */
        get: operations["list_reported_posts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/{id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dismiss the open reports of a post, and restore it if they hid it. */
        post: operations["dismiss_reports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/{id}/hide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hide a post permanently. Its scan cannot be shared again. */
        post: operations["hide_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the moods changed since a cursor. */
        get: operations["list_mood_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moods/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete a list of moods. */
        post: operations["delete_moods"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moods/{date}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save the mood of a date. */
        put: operations["put_mood"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the notes changed since a cursor. */
        get: operations["list_note_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete a list of notes. */
        post: operations["delete_notes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Create or edit a note. */
        put: operations["put_note"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the scans created and deleted since a cursor. */
        get: operations["list_scan_changes"];
        put?: never;
        /**
         * Save a scan.
         * @description Repeating an ID changes nothing and returns the stored scan, whose `photoKey` is the valid one.
         */
        post: operations["create_scan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scans/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete a list of scans. */
        post: operations["delete_scans"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scans/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a scan, its photo and everything made from it. */
        delete: operations["delete_scan"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stars": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the visible posts, without those of blocked users. */
        get: operations["list_posts"];
        put?: never;
        /**
         * Share a scan to Stars.
         * @description A new post takes over the reports of the scan's private post, so it starts as `hidden` if five
         *     of them are open.
         */
        post: operations["share_scan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stars/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a visible post, or one of the caller's own. */
        get: operations["get_post"];
        put?: never;
        post?: never;
        /**
         * Make one of the caller's posts private.
         * @description Its status becomes `removed` and its images are deleted. The scan keeps its own photo.
         */
        delete: operations["make_post_private"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stars/{id}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Like a visible post. Repeating it changes nothing. */
        post: operations["like_post"];
        /** Withdraw a like. Repeating it changes nothing. */
        delete: operations["unlike_post"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stars/{id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report another user's post.
         * @description A reporter counts once. The report is accepted whatever the post's status and despite a block,
         *     so an author cannot evade it.
         */
        post: operations["report_post"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/twins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the five profiles most similar to the caller's own. */
        get: operations["list_twins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        AccountExport: {
            community: components["schemas"]["CommunityExport"];
            /** @description Google's identifier of the linked account. */
            googleSubject: string | null;
            /** @description Every stored photo, for `GET /media/{key}`. */
            mediaKeys: string[];
            moods: components["schemas"]["Mood"][];
            notes: components["schemas"]["Note"][];
            scans: components["schemas"]["Scan"][];
            sessions: components["schemas"]["ExportedSession"][];
            user: components["schemas"]["User"];
        };
        AnalysisRequest: {
            /** @description The output of the app's face embedding model. */
            embedding: number[];
            /** @enum {string} */
            kind: "attractiveness";
        } | (components["schemas"]["FacePhoto"] & {
            /** @enum {string} */
            kind: "skin";
        }) | (components["schemas"]["FacePhoto"] & {
            /** @enum {string} */
            kind: "mood";
        });
        /** @description Has the one result that the request's `kind` names. */
        AnalysisResponse: components["schemas"]["AnalysisResult"] & {
            /** Format: int32 */
            analysisVersion: number;
        };
        AnalysisResult: {
            /**
             * Format: int32
             * @description From 0 to 100.
             */
            attractiveness: number;
        } | {
            skin: components["schemas"]["SkinResult"];
        } | {
            mood: components["schemas"]["MoodResult"];
        };
        /** @description Version of the analysis. */
        AnalysisVersion: number;
        BlockList: {
            blocks: components["schemas"]["BlockedUser"][];
        };
        BlockedUser: {
            blockedAt: components["schemas"]["Timestamp"];
            displayName: string;
            /** Format: uuid */
            userId: string;
        };
        /** @enum {string} */
        BrowShape: "straight" | "soft" | "arched";
        /**
         * Format: date
         * @description `YYYY-MM-DD` in the years 1900 to 2200, without a time zone.
         */
        CalendarDate: string;
        CaptureConditions: {
            /** @description In stops. */
            brightness: components["schemas"]["LogRatio"];
            /** @description Red over blue. */
            colorCast: components["schemas"]["LogRatio"];
            /** @description Fraction of the image width. */
            faceWidth: components["schemas"]["Ratio"];
            faceWidthPx: components["schemas"]["PixelLength"];
            pitch: components["schemas"]["Degrees"];
            roll: components["schemas"]["Degrees"];
            yaw: components["schemas"]["Degrees"];
        };
        /** @description Changes in revision order. `T` is the record type in the OpenAPI document. */
        ChangePage_Mood: {
            changes: {
                /** @description The record's ID, or the date of a mood. */
                id: string;
                /** @description Null when the record was deleted. */
                record: (components["schemas"]["MoodInput"] & {
                    /** @description The phone's calendar date at capture. */
                    date: components["schemas"]["CalendarDate"];
                }) | null;
            }[];
            /** Format: int64 */
            cursor: number;
            hasMore: boolean;
        };
        /** @description Changes in revision order. `T` is the record type in the OpenAPI document. */
        ChangePage_Note: {
            changes: {
                /** @description The record's ID, or the date of a mood. */
                id: string;
                /** @description Null when the record was deleted. */
                record: (components["schemas"]["NoteInput"] & {
                    /**
                     * Format: uuid
                     * @description Generated by the phone.
                     */
                    id: string;
                }) | null;
            }[];
            /** Format: int64 */
            cursor: number;
            hasMore: boolean;
        };
        /** @description Changes in revision order. `T` is the record type in the OpenAPI document. */
        ChangePage_Scan: {
            changes: {
                /** @description The record's ID, or the date of a mood. */
                id: string;
                /** @description Null when the record was deleted. */
                record: {
                    analysisVersion: components["schemas"]["AnalysisVersion"];
                    captureConditions: components["schemas"]["CaptureConditions"];
                    capturedAt: components["schemas"]["Timestamp"];
                    createdAt: components["schemas"]["Timestamp"];
                    face?: components["schemas"]["FaceResult"] | null;
                    /**
                     * Format: uuid
                     * @description Generated by the phone.
                     */
                    id: string;
                    kind: components["schemas"]["ScanKind"];
                    landmarks: components["schemas"]["Landmarks"];
                    photoHeight: components["schemas"]["PixelCount"];
                    /**
                     * Format: uuid
                     * @description A key from `POST /media` that no other scan uses.
                     */
                    photoKey: string;
                    photoWidth: components["schemas"]["PixelCount"];
                    skin?: components["schemas"]["SkinScores"] | null;
                    subject: components["schemas"]["ScanSubject"];
                } | null;
            }[];
            /** Format: int64 */
            cursor: number;
            hasMore: boolean;
        };
        ClientConfig: {
            contactEmail: string;
            google: components["schemas"]["GoogleClientConfig"] | null;
        };
        /** @description SHA-256 of the `codeVerifier`, as lowercase hexadecimal. */
        CodeChallenge: string;
        /** @description A random string of 32 to 256 bytes that the phone keeps. It binds a sign-in to that phone. */
        CodeVerifier: string;
        CommunityExport: {
            blocks: components["schemas"]["BlockedUser"][];
            likes: components["schemas"]["ExportedLike"][];
            posts: components["schemas"]["Post"][];
            /** @description The writes that count towards the 24-hour limits. */
            quotaUses: components["schemas"]["ExportedQuotaUse"][];
            /** @description The reports that the user made. */
            reports: components["schemas"]["ExportedReport"][];
            twinProfile: components["schemas"]["ExportedTwinProfile"] | null;
        };
        /** @description Confidence in a label. */
        Confidence: number;
        /** @description Both answers must be true. */
        Consent: {
            /** @description The user confirms being 18 or over. */
            isAdult: boolean;
            /** @description The user agrees to show the photo to others, under the community rules. */
            isGiven: boolean;
        };
        CreatedMedia: {
            /** Format: uuid */
            key: string;
        };
        /** @description Angle in degrees. */
        Degrees: number;
        DeletionForm: {
            email: string;
        };
        /** @description Deviation in percent. */
        DeviationPercent: number;
        /** @description 3 to 24 user-perceived characters on one line. Surrounding whitespace is removed. */
        DisplayName: string;
        /** @description An e-mail address. Surrounding whitespace and letter case are ignored. */
        EmailAddress: string;
        EmailSignInRequest: {
            codeChallenge: components["schemas"]["CodeChallenge"];
            email: components["schemas"]["EmailAddress"];
            language: components["schemas"]["Language"];
        };
        /**
         * @description Stable reason for a failure, which clients translate. Each code has one HTTP status.
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "sign_in_expired" | "wrong_code" | "code_disabled" | "wrong_device" | "google_token_invalid" | "media_not_found" | "unauthorized" | "account_deleted" | "forbidden" | "not_found" | "scan_not_found" | "request_timeout" | "media_in_use" | "scan_limit_reached" | "note_limit_reached" | "block_limit_reached" | "consent_required" | "display_name_required" | "post_hidden" | "twin_opt_in_required" | "scan_deleted" | "note_deleted" | "payload_too_large" | "unreadable_image" | "skin_not_visible" | "photo_greyscale" | "photo_overexposed" | "photo_too_dark" | "photo_blurred" | "light_uneven" | "glasses_detected" | "eyes_not_visible" | "rate_limited" | "share_limit_reached" | "twin_limit_reached" | "internal_error" | "overloaded" | "mail_unavailable" | "service_unavailable";
        ErrorDetail: {
            code: components["schemas"]["ErrorCode"];
            /** @description Technical English, for developers. */
            message: string;
        };
        /** @description Body of every failed API request. */
        ErrorResponse: {
            error: components["schemas"]["ErrorDetail"];
        };
        ExportedLike: {
            createdAt: components["schemas"]["Timestamp"];
            /** Format: uuid */
            postId: string;
        };
        ExportedQuotaUse: {
            createdAt: components["schemas"]["Timestamp"];
            kind: components["schemas"]["Quota"];
        };
        ExportedReport: {
            createdAt: components["schemas"]["Timestamp"];
            /** Format: uuid */
            postId: string;
            reason: components["schemas"]["ReportReason"];
            state: components["schemas"]["ReportState"];
        };
        ExportedSession: {
            createdAt: components["schemas"]["Timestamp"];
            expiresAt: components["schemas"]["Timestamp"];
        };
        /** @description The profile also holds an embedding of the scan's photo, which no response contains. */
        ExportedTwinProfile: {
            consentedAt: components["schemas"]["Timestamp"];
            /** Format: uuid */
            scanId: string;
            /** Format: uuid */
            thumbnailKey: string;
            updatedAt: components["schemas"]["Timestamp"];
        };
        /** @enum {string} */
        EyeShape: "narrow" | "almond" | "round";
        FaceFeatures: {
            brows: components["schemas"]["BrowShape"];
            eyes: components["schemas"]["EyeShape"];
            lips: components["schemas"]["LipFullness"];
        };
        FacePhoto: {
            /** @description Base64 JPEG: a levelled square of 768 pixels, 1.3 times the landmarks' bounding box. */
            image: string;
            landmarks: components["schemas"]["Landmarks"];
        };
        FaceResult: {
            attractiveness: components["schemas"]["FractionalScore"];
            beautyScore: components["schemas"]["Score"];
            faceShape: components["schemas"]["FaceShape"];
            features: components["schemas"]["FaceFeatures"];
            goldenDeviationPct: components["schemas"]["DeviationPercent"];
            proportions: components["schemas"]["Proportions"];
            secondFaceShape: components["schemas"]["FaceShape"];
            shapeConfidence: components["schemas"]["Confidence"];
            symmetry: components["schemas"]["FractionalScore"];
        };
        /** @enum {string} */
        FaceShape: "oval" | "round" | "square" | "heart" | "oblong" | "diamond";
        /** @description Points with a fraction. */
        FractionalScore: number;
        GoogleClientConfig: {
            authorizationUrl: string;
            clientId: string;
            redirectUri: string;
        };
        GoogleSignInRequest: {
            codeVerifier: components["schemas"]["CodeVerifier"];
            /** @description Its `nonce` is the SHA-256 of `codeVerifier`, as lowercase hexadecimal. */
            idToken: string;
            language: components["schemas"]["Language"];
        };
        Health: {
            /** @description Always `ok`. */
            status: string;
        };
        IdList: {
            ids: string[];
        };
        Landmarks: number[][];
        /**
         * @description ISO 639-1 code of a supported language.
         * @enum {string}
         */
        Language: "en" | "ar" | "de" | "es" | "fr" | "hi" | "it" | "ja" | "pt" | "ru" | "zh";
        LikeState: {
            /** Format: int32 */
            likeCount: number;
            likedByMe: boolean;
        };
        LinkParameters: {
            token: components["schemas"]["LinkToken"];
        };
        /** @description The random token in an e-mailed link. */
        LinkToken: string;
        /** @enum {string} */
        LipFullness: "slim" | "balanced" | "full";
        /** @description A text frame of the socket at `/live`. */
        LiveEvent: (components["schemas"]["PostEvent"] & {
            /** @enum {string} */
            type: "post_created";
        }) | (components["schemas"]["PostEvent"] & {
            /** @enum {string} */
            type: "post_restored";
        }) | (components["schemas"]["PostEvent"] & {
            /** @enum {string} */
            type: "post_unavailable";
        }) | {
            /** @enum {string} */
            type: "moderation_changed";
        } | {
            /** @enum {string} */
            type: "heartbeat";
        };
        /** @description Logarithm of a quotient. */
        LogRatio: number;
        MediaUpload: {
            /**
             * Format: binary
             * @description JPEG, PNG or WebP of at most 5 MiB and 4096 pixels a side.
             */
            file: string;
        };
        ModerationPage: {
            /** @description Null on the last page. */
            nextCursor: string | null;
            posts: components["schemas"]["ReportedPost"][];
        };
        Mood: components["schemas"]["MoodInput"] & {
            /** @description The phone's calendar date at capture. */
            date: components["schemas"]["CalendarDate"];
        };
        MoodDeletion: {
            capturedAt: components["schemas"]["Timestamp"];
            date: components["schemas"]["CalendarDate"];
        };
        MoodDeletionList: {
            moods: components["schemas"]["MoodDeletion"][];
        };
        MoodInput: {
            analysisVersion: components["schemas"]["AnalysisVersion"];
            capturedAt: components["schemas"]["Timestamp"];
            confidence: components["schemas"]["Confidence"];
            mood: components["schemas"]["MoodLabel"];
        };
        /** @enum {string} */
        MoodLabel: "happy" | "calm" | "tired" | "surprised" | "serious" | "playful";
        MoodResult: {
            /**
             * Format: double
             * @description Strength of the evidence for the label. It is not a calibrated probability.
             */
            confidence: number;
            label: components["schemas"]["MoodLabel"];
        };
        Note: components["schemas"]["NoteInput"] & {
            /**
             * Format: uuid
             * @description Generated by the phone.
             */
            id: string;
        };
        NoteInput: {
            date: components["schemas"]["CalendarDate"];
            text: components["schemas"]["NoteText"];
            updatedAt: components["schemas"]["Timestamp"];
        };
        /** @description 1 to 200 user-perceived characters. Surrounding whitespace is removed. */
        NoteText: string;
        /** @description Side of an image in pixels. */
        PixelCount: number;
        /** @description Length in pixels. */
        PixelLength: number;
        Post: {
            authorDisplayName: string;
            /** Format: uuid */
            authorId: string;
            /** Format: int32 */
            beautyScore: number;
            createdAt: components["schemas"]["Timestamp"];
            faceShape: components["schemas"]["FaceShape"];
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description A 4:5 portrait of at most 960 x 1200 pixels. Null when the status is `removed`.
             */
            imageKey: string | null;
            /** @description False for a hidden post that awaits a moderator's decision. */
            isHiddenByModerator: boolean;
            isMine: boolean;
            /** Format: int32 */
            likeCount: number;
            likedByMe: boolean;
            /**
             * Format: uuid
             * @description Null unless `isMine`.
             */
            scanId: string | null;
            status: components["schemas"]["PostStatus"];
            /**
             * Format: uuid
             * @description The same portrait at no more than 480 x 600 pixels. Null when the status is `removed`.
             */
            thumbnailKey: string | null;
        };
        PostEvent: {
            isMine: boolean;
            /** Format: uuid */
            postId: string;
        };
        PostPage: {
            /** @description Null on the last page. */
            nextCursor: string | null;
            posts: components["schemas"]["Post"][];
        };
        /**
         * @description `hidden` follows reports or a moderator's Hide; `removed` follows Make private.
         * @enum {string}
         */
        PostStatus: "visible" | "hidden" | "removed";
        /** @description An absent or null field keeps its value. */
        ProfileUpdate: {
            disclaimerAcceptedAt?: components["schemas"]["Timestamp"] | null;
            displayName?: components["schemas"]["DisplayName"] | null;
            language?: components["schemas"]["Language"] | null;
        };
        Proportions: {
            eyeSpacing: components["schemas"]["Ratio"];
            lengthWidth: components["schemas"]["Ratio"];
            lipChin: components["schemas"]["Ratio"];
            noseLip: components["schemas"]["Ratio"];
        };
        /** @enum {string} */
        Quota: "share" | "twin_profile_write";
        /** @description Quotient of two lengths. */
        Ratio: number;
        ReasonCount: {
            /** Format: int32 */
            count: number;
            reason: components["schemas"]["ReportReason"];
        };
        /** @enum {string} */
        ReportReason: "not_a_face" | "not_me" | "offensive" | "other";
        ReportRequest: {
            reason: components["schemas"]["ReportReason"];
        };
        /** @enum {string} */
        ReportState: "open" | "actioned" | "dismissed";
        ReportedPost: {
            authorDisplayName: string;
            /** Format: uuid */
            authorId: string;
            createdAt: components["schemas"]["Timestamp"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            imageKey: string;
            /** Format: int32 */
            openReportCount: number;
            /** @description The reasons of the open reports, most frequent first. */
            reasons: components["schemas"]["ReasonCount"][];
            status: components["schemas"]["PostStatus"];
            /** Format: uuid */
            thumbnailKey: string;
        };
        /** @enum {string} */
        Role: "user" | "moderator";
        Scan: {
            analysisVersion: components["schemas"]["AnalysisVersion"];
            captureConditions: components["schemas"]["CaptureConditions"];
            capturedAt: components["schemas"]["Timestamp"];
            createdAt: components["schemas"]["Timestamp"];
            face?: components["schemas"]["FaceResult"] | null;
            /**
             * Format: uuid
             * @description Generated by the phone.
             */
            id: string;
            kind: components["schemas"]["ScanKind"];
            landmarks: components["schemas"]["Landmarks"];
            photoHeight: components["schemas"]["PixelCount"];
            /**
             * Format: uuid
             * @description A key from `POST /media` that no other scan uses.
             */
            photoKey: string;
            photoWidth: components["schemas"]["PixelCount"];
            skin?: components["schemas"]["SkinScores"] | null;
            subject: components["schemas"]["ScanSubject"];
        };
        /** @enum {string} */
        ScanKind: "face" | "skin";
        /**
         * @description Duel photos stay on the phone, so the only subject is the user.
         * @enum {string}
         */
        ScanSubject: "self";
        /** @description Whole points. */
        Score: number;
        Session: {
            /** @description Sent as `Authorization: Bearer TOKEN`. */
            token: string;
            user: components["schemas"]["User"];
        };
        ShareRequest: {
            consent?: components["schemas"]["Consent"] | null;
            /**
             * Format: uuid
             * @description A saved face scan of the caller.
             */
            scanId: string;
        };
        /** @description The six ASCII digits in a sign-in e-mail. */
        SignInCode: string;
        SkinResult: {
            /**
             * Format: int32
             * @description Higher is more even.
             */
            evenness: number;
            /**
             * Format: int32
             * @description Level of redness relative to the rest of the face.
             */
            redness: number;
            /**
             * Format: int32
             * @description Level of surface reflection on the forehead and nose.
             */
            shine: number;
            /**
             * Format: int32
             * @description Higher is smoother.
             */
            texture: number;
            tone: components["schemas"]["SkinTone"];
        };
        SkinScores: {
            evenness: components["schemas"]["Score"];
            redness: components["schemas"]["Score"];
            shine: components["schemas"]["Score"];
            texture: components["schemas"]["Score"];
            tone: components["schemas"]["SkinTone"];
        };
        /**
         * @description Category of the individual typology angle, from lightest to deepest.
         * @enum {string}
         */
        SkinTone: "fair" | "light" | "medium" | "tan" | "deep";
        /**
         * Format: date-time
         * @description RFC 3339 time in the years 1900 to 2200. Responses use UTC with milliseconds.
         */
        Timestamp: string;
        Twin: {
            displayName: string;
            /**
             * Format: int32
             * @description Whole percent, from 60 to 100.
             */
            similarity: number;
            /**
             * Format: uuid
             * @description A 4:5 portrait of at most 480 x 600 pixels.
             */
            thumbnailKey: string;
            /** Format: uuid */
            userId: string;
        };
        TwinList: {
            /**
             * Format: uuid
             * @description The thumbnail of the caller's own profile.
             */
            ownThumbnailKey: string;
            /** @description The most similar first. */
            twins: components["schemas"]["Twin"][];
        };
        TwinProfileRequest: {
            consent?: components["schemas"]["Consent"] | null;
            /** @description The raw output of the embedding network for the scan's photo. */
            embedding: number[];
            /**
             * Format: uuid
             * @description A saved face scan of the caller.
             */
            scanId: string;
        };
        /** @description An account, as only its owner sees it. */
        User: {
            communityConsentAt: components["schemas"]["Timestamp"] | null;
            createdAt: components["schemas"]["Timestamp"];
            disclaimerAcceptedAt: components["schemas"]["Timestamp"] | null;
            /** @description Null until the user chooses one. */
            displayName: string | null;
            /** @description Null for a Google account whose address Google does not host. */
            email: string | null;
            /** Format: uuid */
            id: string;
            language: components["schemas"]["Language"];
            role: components["schemas"]["Role"];
            twinOptIn: boolean;
            /**
             * Format: uuid
             * @description The scan behind the user's Twin Finder profile.
             */
            twinScanId: string | null;
        };
        /** @description Holds either `token`, or both `email` and `code`. */
        VerifyRequest: {
            code?: components["schemas"]["SignInCode"] | null;
            codeVerifier: components["schemas"]["CodeVerifier"];
            email?: components["schemas"]["EmailAddress"] | null;
            token?: components["schemas"]["LinkToken"] | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    show_deletion_form: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The form */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_deletion_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["DeletionForm"];
            };
        };
        responses: {
            /** @description The e-mail was sent */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The form, with its error */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The form, with its error */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The form, with its error */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    show_deletion_confirmation: {
        parameters: {
            query: {
                token: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The confirmation form */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The link is expired or used */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirm_deletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["LinkParameters"];
            };
        };
        responses: {
            /** @description Deleted, or the address has no account */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The link is expired or used */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    analyze_face: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnalysisRequest"];
            };
        };
        responses: {
            /** @description The result */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnalysisResponse"];
                };
            };
            /** @description The photo is refused, with the reason as its code. A retry gives the same result. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `rate_limited` */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `overloaded` */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_sign_in_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailSignInRequest"];
            };
        };
        responses: {
            /** @description The SMTP server accepted the e-mail */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `rate_limited` */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `mail_unavailable` */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_google: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GoogleSignInRequest"];
            };
        };
        responses: {
            /** @description Signed in */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description `google_token_invalid` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `service_unavailable` */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    show_google_callback_page: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Page that opens the app */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    show_sign_in_page: {
        parameters: {
            query: {
                token: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Page with a link into the app */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description The link is expired or used */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Revoked */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description Signed in */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description `sign_in_expired`, `wrong_code`, `code_disabled`, `wrong_device` */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_config: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Settings */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClientConfig"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ready */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description `service_unavailable` */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    open_socket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Each text frame is one event */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveEvent"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `rate_limited`: 10 sockets an account */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `overloaded` */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description The updated account */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_blocks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every block */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockList"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    block_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Blocked, now or earlier */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `block_limit_reached` */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblock_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Not blocked by the caller */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_me: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One consistent snapshot */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_my_posts: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. Omit it for the first page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 20 posts */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostPage"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    put_twin_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TwinProfileRequest"];
            };
        };
        responses: {
            /** @description The updated account */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `scan_not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `consent_required`, `display_name_required` */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `twin_limit_reached`: 3 in 24 hours */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_twin_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The updated account */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_media: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["MediaUpload"];
            };
        };
        responses: {
            /** @description Stored */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedMedia"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `payload_too_large` */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `unreadable_image` */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `rate_limited` */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found`, also when the caller may not read it */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_media: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `media_in_use` */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_reported_posts: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. Omit it for the first page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 20 posts */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationPage"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `forbidden` */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dismiss_reports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Dismissed, now or earlier */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `forbidden` */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `post_hidden`: a moderator has already hidden it */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    hide_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Hidden, now or earlier */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `forbidden` */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_mood_changes: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous page. Omit it to start from the beginning. */
                cursor?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 500 changes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage_Mood"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_moods: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MoodDeletionList"];
            };
        };
        responses: {
            /** @description Deleted, except for the moods captured after the listed time */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    put_mood: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                date: components["schemas"]["CalendarDate"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MoodInput"];
            };
        };
        responses: {
            /** @description Saved, or ignored because it is not the latest capture of its date */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_note_changes: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous page. Omit it to start from the beginning. */
                cursor?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 200 changes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage_Note"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_notes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdList"];
            };
        };
        responses: {
            /** @description Deleted, also if an ID is unknown */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    put_note: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteInput"];
            };
        };
        responses: {
            /** @description Saved, or ignored because it is not the latest edit */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `note_limit_reached` */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `note_deleted` */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_scan_changes: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous page. Omit it to start from the beginning. */
                cursor?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 25 changes */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage_Scan"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_scan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Scan"];
            };
        };
        responses: {
            /** @description Saved earlier */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Scan"];
                };
            };
            /** @description Saved */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Scan"];
                };
            };
            /** @description `media_not_found`: upload the photo again */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `scan_limit_reached` */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `scan_deleted` */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_scans: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdList"];
            };
        };
        responses: {
            /** @description Deleted, also if an ID is unknown */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_scan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted, also if the ID is unknown */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_posts: {
        parameters: {
            query?: {
                /** @description `new`, the default, is newest first. `top` is the last 7 days, most liked first. */
                sort?: "new" | "top";
                /** @description The `nextCursor` of the previous page. Omit it for the first page. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 20 posts */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PostPage"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    share_scan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShareRequest"];
            };
        };
        responses: {
            /** @description The scan already has this post */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Shared */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `scan_not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `consent_required`, `display_name_required`, `post_hidden` */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `share_limit_reached`: 20 in 24 hours */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The post */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found`, also for a hidden, private or blocked post */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    make_post_private: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Private, also if it already was */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found`, also for another user's post */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    like_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Liked */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LikeState"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unlike_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Not liked */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LikeState"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    report_post: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportRequest"];
            };
        };
        responses: {
            /** @description Reported, now or earlier */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `forbidden`: the post is the caller's own */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `not_found` */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_twins: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 5 profiles at 60% or more */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TwinList"];
                };
            };
            /** @description `unauthorized`, `account_deleted` */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `twin_opt_in_required` */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description `overloaded` */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
